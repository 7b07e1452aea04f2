import { StyleSheet } from 'react-native';
import type { Product } from '../../../core/entitlement/products';
import type { Translator } from '../../../core/language/Translator';
import { Button } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { useTranslator } from '../../shell/useTranslator';

interface PurchaseFooterProps {
  readonly product: Product;
  readonly isBusy: boolean;
  readonly onBuy: () => void;
}

function getOfferTexts({ id, displayPrice: price, trialDayCount }: Product, t: Translator) {
  if (id === 'pro_lifetime' || id === 'hd_single') {
    return { label: t('paywall.buy', { price }), terms: t('paywall.terms.once') };
  }
  return trialDayCount === null
    ? { label: t('paywall.subscribe'), terms: t(`paywall.terms.${id}`, { price }) }
    : {
        label: t('paywall.startTrial'),
        terms: t(`paywall.terms.${id}.trial`, { price, count: trialDayCount }),
      };
}

/** The buy button, with the billing terms that both stores require beside it. */
export function PurchaseFooter({ product, isBusy, onBuy }: PurchaseFooterProps) {
  const { label, terms } = getOfferTexts(product, useTranslator());
  return (
    <>
      <Button label={label} isBusy={isBusy} onPress={onBuy} />
      <Text variant="caption" color="muted" style={styles.terms}>
        {terms}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ terms: { textAlign: 'center' } });

import { useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { UserAssetId } from '../../../../core/basics/AssetId';
import { useFlows } from '../../../shell/useFlows';

/** Covers its parent with a stored photo. */
export function PhotoImage({ assetId }: { readonly assetId: UserAssetId }) {
  const { library, reportScreenError } = useFlows();
  const [uri, setUri] = useState<string | null>(null);

  useEffect(() => {
    library.getAssetUri(assetId).then(setUri, reportScreenError);
  }, [library, reportScreenError, assetId]);

  return uri ? (
    <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
  ) : null;
}

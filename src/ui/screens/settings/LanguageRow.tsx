import { LANGUAGE_NAMES, LANGUAGES, type Language } from '../../../core/language/Language';
import { SelectRow } from '../../kit/SelectRow';

const OPTIONS = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language] }));

interface LanguageRowProps {
  readonly label: string;
  readonly value: Language;
  readonly onChange: (language: Language) => void;
}

export function LanguageRow(props: LanguageRowProps) {
  return <SelectRow {...props} options={OPTIONS} />;
}

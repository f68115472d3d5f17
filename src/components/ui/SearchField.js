import { TextField } from './TextField';

export function SearchField(fieldProps) {
  return <TextField isLabelHidden icon="search" autoCorrect={false} {...fieldProps} />;
}

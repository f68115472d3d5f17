import { TextField } from '../ui/TextField';

export function EmailField(fieldProps) {
  return (
    <TextField
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

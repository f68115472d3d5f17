import { PickerInput } from './PickerInput';

/** `value` and the argument of `onChange` are days ('YYYY-MM-DD'). */
export function DateInput({ minimumDay, ...inputProps }) {
  return <PickerInput mode="date" minimumValue={minimumDay} {...inputProps} />;
}

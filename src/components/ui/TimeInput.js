import { PickerInput } from './PickerInput';

/** `value` and the argument of `onChange` are wall-clock times ('HH:mm'). */
export function TimeInput(inputProps) {
  return <PickerInput mode="time" {...inputProps} />;
}

export interface SliderProps {
  /** Names the slider for screen readers. */
  label: string;
  /** What screen readers say instead of the number. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Called when the finger or the key is released. */
  onChangeEnd?: () => void;
}

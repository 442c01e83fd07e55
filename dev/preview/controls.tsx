import type { ReactElement } from "react";

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function Toggle({ label, value, onChange }: ControlProps<boolean>): ReactElement {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={value}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

export function Menu<Value extends string>({
  label,
  value,
  options,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

export function Slider({
  label,
  value,
  max,
  onChange,
}: ControlProps<number> & { max: number }): ReactElement {
  return (
    <label>
      {label}
      <input
        type="range"
        max={max}
        defaultValue={value}
        onChange={({ target }) => onChange(target.valueAsNumber)}
      />
    </label>
  );
}

export function Field({
  label,
  value,
  type,
  onChange,
}: ControlProps<string> & { type?: string }): ReactElement {
  return (
    <label>
      {label}
      <input type={type} defaultValue={value} onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

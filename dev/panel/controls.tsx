import { type ReactNode, useState } from "react";

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

export const Actions = ({ children }: { children: ReactNode }) => (
  <div className="panel-actions">{children}</div>
);

export function Action({ label, run }: { label: string; run(): unknown }) {
  const [isBusy, setIsBusy] = useState(false);
  async function press() {
    setIsBusy(true);
    try {
      await run();
    } finally {
      setIsBusy(false);
    }
  }
  return (
    <button type="button" aria-busy={isBusy} disabled={isBusy} onClick={press}>
      {label}
    </button>
  );
}

export const Toggle = ({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}) => (
  <label>
    <span>{label}</span>
    <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
  </label>
);

type ChoiceProps<Value> = {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
};

export const Choice = <Value extends string>({
  label,
  value,
  options,
  onChange,
}: ChoiceProps<Value>) => (
  <label>
    <span>{label}</span>
    <select
      aria-label={label}
      value={value}
      onChange={(event) => onChange(event.target.value as Value)}
    >
      {options.map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);

/** The helm's three kinds of control, each bound to one condition. */
import useSignal from '../../src/hooks/common/useSignal';
import { conditions, setConditions, type Conditions } from './conditions';

interface Bound<T> {
  label: string;
  name: {
    [K in keyof Conditions]: Conditions[K] extends T ? K : never;
  }[keyof Conditions];
}

interface DialProps extends Bound<number> {
  range: [min: number, max: number, step: number];
  show: (value: number) => string;
}

export function Dial({
  label,
  name,
  range: [min, max, step],
  show,
}: DialProps) {
  const value = useSignal(conditions)[name];
  return (
    <label>
      <span>{label}</span>
      {show(value)}
      <input
        type="range"
        {...{ min, max, step, value }}
        onChange={({ target }) =>
          setConditions({ [name]: target.valueAsNumber })
        }
      />
    </label>
  );
}

export function Toggle({ label, name }: Bound<boolean>) {
  return (
    <label>
      <span>{label}</span>
      <input
        type="checkbox"
        checked={useSignal(conditions)[name]}
        onChange={({ target }) => setConditions({ [name]: target.checked })}
      />
    </label>
  );
}

export function Menu({
  label,
  name,
  options,
}: Bound<string> & { options: Record<string, string> }) {
  return (
    <label>
      <span>{label}</span>
      <select
        value={useSignal(conditions)[name]}
        onChange={({ target }) => setConditions({ [name]: target.value })}
      >
        {Object.entries(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}

import { useId } from 'react';

/** `options` maps each value to an object with a `label`. */
export const SelectField = ({ label, options, value, onChange }) => {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value)}
      >
        {Object.entries(options).map(([optionValue, option]) => (
          <option key={optionValue} value={optionValue}>
            {option.label}
          </option>
        ))}
      </select>
    </div>
  );
};

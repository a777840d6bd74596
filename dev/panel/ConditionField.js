import { CONDITIONS, getConditionValue } from '../conditions';
import { SelectField } from './SelectField';

export const ConditionField = ({
  name,
  phone,
  params,
  onChange,
  onRestart,
}) => {
  const { label, options, defaultValue, apply, needsRestart } =
    CONDITIONS[name];
  const value = getConditionValue(params, name);

  function handleChange(nextValue) {
    apply(phone, nextValue);
    onChange(name, nextValue === defaultValue ? null : nextValue);
    if (needsRestart?.(value, nextValue)) {
      onRestart();
    }
  }

  if (options) {
    return (
      <SelectField
        label={label}
        options={options}
        value={value}
        onChange={handleChange}
      />
    );
  }
  return (
    <label className="toggle">
      <input
        type="checkbox"
        checked={value === 'on'}
        onChange={event => handleChange(event.target.checked ? 'on' : 'off')}
      />
      {label}
    </label>
  );
};

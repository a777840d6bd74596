import { useState } from 'react';
import { SCENARIOS } from '../scenarios';
import { SelectField } from './SelectField';

const OPTIONS = { '': { label: 'Fresh install' }, ...SCENARIOS };

export const StorageControls = ({ isDisabled, onRestart, onReset }) => {
  const [scenarioName, setScenarioName] = useState('');
  return (
    <fieldset disabled={isDisabled}>
      <legend>Start again</legend>
      <SelectField
        label="Reset to"
        options={OPTIONS}
        value={scenarioName}
        onChange={setScenarioName}
      />
      <button onClick={() => onReset(scenarioName)}>Reset</button>
      <button onClick={onRestart}>Restart and keep data</button>
    </fieldset>
  );
};

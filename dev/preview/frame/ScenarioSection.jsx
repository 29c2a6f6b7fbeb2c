import { scenarios } from '../../scenarios';
import { createPreviewUrl } from '../previewOptions';
import { Section } from './Section';
import { SelectRow } from './SelectRow';

const SCENARIO_CHOICES = {
  '': 'My saved data',
  ...Object.fromEntries(Object.keys(scenarios).map(name => [name, name])),
};

function openScenario(name) {
  window.location.assign(
    createPreviewUrl({ scenario: name || null, now: null }),
  );
}

function reinstallApp() {
  localStorage.clear();
  window.location.reload();
}

export function ScenarioSection({ options: { scenarioName } }) {
  return (
    <Section title="Data">
      <SelectRow
        label="Scenario"
        value={scenarioName ?? ''}
        choices={SCENARIO_CHOICES}
        onChange={openScenario}
      />
      {scenarioName ? (
        <p className="panel-note">{scenarios[scenarioName].description}</p>
      ) : (
        <div className="panel-row">
          <p className="panel-note">Kept in this browser across reloads.</p>
          <button onClick={reinstallApp}>Erase</button>
        </div>
      )}
    </Section>
  );
}

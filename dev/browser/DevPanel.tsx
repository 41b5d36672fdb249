import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { FAILURE_MODES, type ActiveFailures } from './failureModes';

export function DevPanel({ failures }: { failures: ActiveFailures }) {
  return (
    <aside style={{ width: 220, padding: 24, font: '14px/1.9 system-ui', color: '#14202B' }}>
      <h3>Scenario</h3>
      <a href="/">stored data</a>
      {SCENARIO_NAMES.map((name) => (
        <a key={name} href={`/?scenario=${name}`} style={{ display: 'block' }}>
          {name}
        </a>
      ))}
      <h3>Failure modes</h3>
      {Object.entries(FAILURE_MODES).map(([mode, label]) => (
        <label key={mode} style={{ display: 'block' }}>
          <input
            type="checkbox"
            defaultChecked={failures.has(mode)}
            onChange={({ target }) => (target.checked ? failures.add(mode) : failures.delete(mode))}
          />{' '}
          {label}
        </label>
      ))}
    </aside>
  );
}

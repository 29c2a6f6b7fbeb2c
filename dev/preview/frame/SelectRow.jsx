/** @param {{choices: Record<string, string>}} props Each value's caption. */
export function SelectRow({ label, value, choices, onChange }) {
  return (
    <label className="panel-row">
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(choices).map(([choice, caption]) => (
          <option key={choice} value={choice}>
            {caption}
          </option>
        ))}
      </select>
    </label>
  );
}

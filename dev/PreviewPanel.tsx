import {useSyncExternalStore} from 'react';
import type {ReactElement} from 'react';
import {
  getPreviewOption,
  PREVIEW_OPTIONS,
  setPreviewOptions,
  subscribeToPreviewOptions,
} from './previewOptions';
import type {PreviewOptionName} from './previewOptions';
import {
  getLastSystemRequest,
  subscribeToSystemRequests,
} from './systemRequestLog';

const OPTION_NAMES = Object.keys(PREVIEW_OPTIONS) as PreviewOptionName[];

export function PreviewPanel(): ReactElement {
  const lastSystemRequest = useSyncExternalStore(
    subscribeToSystemRequests,
    getLastSystemRequest,
  );
  return (
    <>
      <h2>Simulated phone</h2>
      {OPTION_NAMES.map(name => (
        <OptionSelect key={name} name={name} />
      ))}
      <pre id="system-request">{lastSystemRequest}</pre>
    </>
  );
}

function OptionSelect({name}: {name: PreviewOptionName}): ReactElement {
  const selectedValue = useSyncExternalStore(subscribeToPreviewOptions, () =>
    getPreviewOption(name),
  );
  return (
    <label>
      {name}
      <select
        value={selectedValue}
        onChange={event => setPreviewOptions({[name]: event.target.value})}>
        {PREVIEW_OPTIONS[name].map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

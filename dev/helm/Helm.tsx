/** The simulated boat's controls. In a phone-sized window they fold away. */
import { useState } from 'react';
import { Dial, Menu, Toggle } from './controls';

const PLACES = {
  cruising: 'Under way near McHenry',
  preview: 'At the preview point',
  farAway: 'Far from the lake',
};
const ANSWERS = { granted: 'Allow', denied: 'Don’t allow' };
const degrees = (value: number) => `${value}°`;

function reinstall() {
  localStorage.clear();
  location.reload();
}

export default function Helm() {
  const [open, setOpen] = useState(false);
  return (
    <aside aria-label="Helm">
      <button
        className="helm-toggle"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        Helm
      </button>
      <div className="helm">
        <h1>Helm</h1>
        <p>
          The real app on a simulated boat. Drag the picture or use the arrow
          keys to turn the phone.
        </p>
        <fieldset>
          <legend>Boat</legend>
          <Menu label="Place" name="place" options={PLACES} />
          <Dial
            label="Speed"
            name="speedMps"
            range={[0, 14, 0.5]}
            show={mps => `${Math.round(mps * 2.237)} mph`}
          />
          <Dial
            label="Waves"
            name="waves"
            range={[0, 1, 0.1]}
            show={share => `${Math.round(share * 100)}%`}
          />
        </fieldset>
        <fieldset>
          <legend>Compass</legend>
          <Dial
            label="Accuracy"
            name="compassAccuracyDeg"
            range={[5, 50, 5]}
            show={degrees}
          />
          <Dial
            label="Bias"
            name="compassBiasDeg"
            range={[-15, 15, 1]}
            show={degrees}
          />
        </fieldset>
        <fieldset>
          <legend>Trouble</legend>
          <Toggle label="No compass" name="compassMissing" />
          <Toggle label="GPS lost" name="gpsLost" />
          <Toggle label="Camera fails" name="cameraBroken" />
          <Toggle label="Offline" name="offline" />
        </fieldset>
        <fieldset>
          <legend>Permission answers</legend>
          <Menu label="Camera" name="camera" options={ANSWERS} />
          <Menu label="Location" name="location" options={ANSWERS} />
          <Toggle label="Approximate only" name="approximate" />
        </fieldset>
        <button onClick={reinstall}>Start again as a new install</button>
      </div>
    </aside>
  );
}

import {type ReactNode, useState} from 'react';
import {useStore} from 'zustand';
import {PURCHASE_OUTCOMES} from '../FakeBilling';
import type {PreviewServices} from './createPreviewServices';
import {CAMERA_MODES, deviceState, setCameraMode} from './deviceState';

const AI_OUTCOMES = ['success', 'error', 'refused', 'hang', 'invalid_image'];

interface SettingProps<Value> {
  label: string;
  /** The first one is selected at launch. */
  values: readonly Value[];
  onChange: (value: Value) => void;
}

function Setting<Value extends string>({label, values, onChange}: SettingProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select aria-label={label} onChange={event => onChange(event.target.value as Value)}>
        {values.map(value => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

interface DevMenuProps {
  services: PreviewServices;
}

export function DevMenu({services: {apiBaseUrl, billing}}: DevMenuProps): ReactNode {
  const lastSystemCall = useStore(deviceState, state => state.lastSystemCall);
  const [signInCode, setSignInCode] = useState('');

  async function setNextAiOutcome(outcome: string): Promise<void> {
    await fetch(`${apiBaseUrl}/dev/image-model`, {
      method: 'PUT',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({outcomes: [outcome]}),
    });
  }

  async function loadSignInCode(): Promise<void> {
    const response = await fetch(`${apiBaseUrl}/dev/sign-in-code`);
    setSignInCode(response.ok ? (await response.json()).code : 'none sent yet');
  }

  return (
    <>
      <h2>Dev menu</h2>
      <Setting label="Next AI outcome" values={AI_OUTCOMES} onChange={setNextAiOutcome} />
      <Setting
        label="Purchase outcome"
        values={PURCHASE_OUTCOMES}
        onChange={outcome => (billing.outcome = outcome)}
      />
      <button onClick={() => billing.approvePendingPurchases()}>Approve pending purchases</button>
      <Setting label="Camera" values={CAMERA_MODES} onChange={setCameraMode} />
      <Setting
        label="Gallery permission"
        values={['granted', 'denied']}
        onChange={galleryPermission => deviceState.setState({galleryPermission})}
      />
      <Setting
        label="Storage"
        values={['available', 'full']}
        onChange={storage => deviceState.setState({storage})}
      />
      <button onClick={loadSignInCode}>Latest sign-in code {signInCode}</button>
      <output aria-label="Last system call">Last system call: {lastSystemCall}</output>
    </>
  );
}

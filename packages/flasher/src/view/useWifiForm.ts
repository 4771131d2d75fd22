import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WifiNetwork } from '../flasher';
import { decodeUtf8, encodeUtf8 } from '../utf8';
import type { SetupSession } from './setupSession';
import { getSignalStrength, hasOuterSpace, validatePassword, validateSsid } from './wifiFields';

export type WifiForm = ReturnType<typeof useWifiForm>;

function describeNetwork(network: WifiNetwork, t: TFunction<'flash'>): string {
  const signal = t(`wifi.signal.${getSignalStrength(network)}`);
  const security = t(network.isSecured ? 'wifi.secured' : 'wifi.open');
  return `${signal} · ${security}`;
}

/** The list of networks and the credentials. Mount it for the whole job, so that a retry keeps them. */
export function useWifiForm({ setup, job }: SetupSession) {
  const { t } = useTranslation('flash');
  const [selection, setSelection] = useState<WifiNetwork | 'hidden' | null>(null);
  const [typedSsid, setTypedSsid] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { serverUrl } = setup.options;
  const network = selection === 'hidden' ? null : selection;
  const ssid = network?.ssid ?? encodeUtf8(typedSsid);
  const ssidError = validateSsid(ssid);
  const passwordError = validatePassword(password, { isRequired: network?.isSecured ?? false });

  function changeSsid(text: string) {
    setTypedSsid(text);
    setup.dismissWifiError();
  }

  function changePassword(text: string) {
    setPassword(text);
    setup.dismissWifiError();
  }

  function changeSelection(nextSelection: typeof selection) {
    setSelection(nextSelection);
    setIsSubmitted(false);
    changePassword('');
  }

  function selectNetwork(nextNetwork: WifiNetwork) {
    changeSelection(nextNetwork);
    if (!nextNetwork.isSecured) void setup.joinNetwork({ ssid: nextNetwork.ssid, password: '' });
  }

  function submitCredentials() {
    setIsSubmitted(true);
    if (job.phase === 'choosingNetwork' && !ssidError && !passwordError) {
      void setup.joinNetwork({ ssid, password });
    }
  }

  const describeError = (error: typeof ssidError | typeof passwordError) =>
    isSubmitted && error ? t(`wifi.${error}`) : undefined;
  const describeSpaces = (text: string) => (hasOuterSpace(text) ? t('wifi.outerSpace') : undefined);
  const joinError = job.wifiError ? t(`wifi.errors.${job.wifiError}`, { serverUrl }) : undefined;
  const hasPasswordField = network?.isSecured !== false;
  const isPasswordWrong = hasPasswordField && job.wifiError === 'wrong-password';

  const ssidField = {
    value: typedSsid,
    onChangeText: changeSsid,
    error: describeError(ssidError),
    hint: describeSpaces(typedSsid),
  };
  const passwordField = {
    value: password,
    onChangeText: changePassword,
    error: isPasswordWrong ? joinError : describeError(passwordError),
    hint: describeSpaces(password),
  };

  return {
    choices: job.networks.map((choice) => ({
      key: choice.ssid.join(),
      name: decodeUtf8(choice.ssid),
      description: describeNetwork(choice, t),
      isSecured: choice.isSecured,
      select: () => selectNetwork(choice),
    })),
    hasSelection: selection !== null,
    selectionName: network ? decodeUtf8(network.ssid) : t('wifi.hidden'),
    ssidField: network ? null : ssidField,
    passwordField: hasPasswordField ? passwordField : null,
    errorMessage: isPasswordWrong ? undefined : joinError,
    selectHiddenNetwork: () => changeSelection('hidden'),
    clearSelection: () => changeSelection(null),
    submitCredentials,
  };
}

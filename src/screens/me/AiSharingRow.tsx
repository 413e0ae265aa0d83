import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import {ListRow} from '../../components/ListRow';
import {Switch} from '../../components/Switch';
import {useWorkflow} from '../../hooks/useWorkflow';
import {useAppContext} from '../../providers/AppContextProvider';
import {formatDate} from '../../text/formatting';
import {withdrawAiConsent} from '../../workflows/consent';

/** Only the consent screen can switch AI sharing on. */
export function AiSharingRow(): ReactNode {
  const navigation = useNavigation();
  const {aiConsent, consentAt} = useStore(useAppContext().stores.settings);
  const {mutate: withdrawConsent} = useWorkflow(withdrawAiConsent);
  return (
    <ListRow
      icon="sparkles"
      title="AI sharing"
      detail={consentAt ? `On since ${formatDate(consentAt)}` : 'Off. No photo is sent.'}
      accessory={
        <Switch
          label="AI sharing"
          isOn={aiConsent}
          onChange={isOn => (isOn ? navigation.navigate('Consent') : withdrawConsent())}
        />
      }
    />
  );
}

import type {ReactNode} from 'react';
import {ListRow} from '../../components/ListRow';
import {useSupportId} from '../../hooks/queries/useSupportId';
import {getErrorMessage} from '../../text/errorMessages';

export function SupportIdRow(): ReactNode {
  const {data: supportId, error, isFetching, refetch} = useSupportId();
  if (supportId) {
    return (
      <ListRow
        icon="help-buoy"
        title={supportId}
        detail="Your support ID. Quote it if you write to us about credits."
      />
    );
  }
  if (error) {
    return (
      <ListRow
        icon="help-buoy"
        title="Support ID"
        detail={`${getErrorMessage(error).title}. Tap to try again.`}
        isBusy={isFetching}
        onPress={refetch}
      />
    );
  }
  return (
    <ListRow
      icon="help-buoy"
      title="Support ID"
      detail="Quote it if you write to us about credits."
      isBusy
    />
  );
}

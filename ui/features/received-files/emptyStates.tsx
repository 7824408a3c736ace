import type { HistoryQuery } from '@sidehop/core';
import Inbox from 'lucide-react-native/icons/inbox';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '../../components';
import { useOpenTab } from '../../navigation/routes';
import { Button } from '../../primitives';
import { useToast } from '../../state';
import { text } from '../../text';
import { useStartReceiving } from '../receive/useStartReceiving';

const { empty, emptyFilter, emptySearch, showAll } = text.receivedFiles;

export function EmptyHistory() {
  const openTab = useOpenTab();
  const startReceiving = useStartReceiving();
  const { showError } = useToast();

  function enterReceiveMode() {
    openTab('Receive');
    startReceiving().catch(showError);
  }

  return (
    <EmptyState icon={Inbox} title={empty.title} message={empty.message}>
      <Button label={empty.action} onPress={enterReceiveMode} />
    </EmptyState>
  );
}

export function EmptyResult({ query, onReset }: { query: HistoryQuery; onReset: () => void }) {
  const content =
    query.category !== null && query.searchText.trim() === ''
      ? { icon: Inbox, title: emptyFilter.titles[query.category], message: emptyFilter.message }
      : { icon: SearchX, ...emptySearch };
  return (
    <EmptyState {...content}>
      <Button variant="secondary" label={showAll} onPress={onReset} />
    </EmptyState>
  );
}

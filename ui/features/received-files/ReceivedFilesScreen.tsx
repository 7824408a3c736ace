import type { HistoryQuery } from '@sidehop/core';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { PagedList } from '../../components';
import { IconButton, TabScreen, useTabBarInset } from '../../primitives';
import { useEngine } from '../../state';
import { text } from '../../text';
import { DaySegment } from './DaySegment';
import { EmptyHistory, EmptyResult } from './emptyStates';
import { FileDialogSheet } from './FileDialogSheet';
import { FilterLayout } from './FilterLayout';
import { ReceivedFileRow } from './ReceivedFileRow';
import { SearchField } from './SearchField';
import { SelectionToolbar } from './SelectionToolbar';
import { useFileActions } from './useFileActions';
import { useFileSelection } from './useFileSelection';
import { UNFILTERED_QUERY, useHistory } from './useHistory';

const filesText = text.receivedFiles;

export function ReceivedFilesScreen() {
  const engine = useEngine();
  const history = useHistory();
  const [query, setQuery] = useState(UNFILTERED_QUERY);
  const selection = useFileSelection(query);
  const actions = useFileActions(selection.clearFiles);
  const bottomInset = useTabBarInset();
  const [isSearching, setIsSearching] = useState(false);
  const selectedCount = selection.files.length;

  /** Clears the selection too, so that Delete never covers a file that the query hides. */
  function changeQuery(changes: Partial<HistoryQuery>) {
    selection.clearFiles();
    setQuery({ ...query, ...changes });
  }

  function closeSearch() {
    setIsSearching(false);
    changeQuery({ searchText: '' });
  }

  function renderHeaderButton() {
    if (selectedCount > 0) {
      return (
        <IconButton icon={X} label={filesText.selection.close} onPress={selection.clearFiles} />
      );
    }
    if (isSearching)
      return <IconButton icon={X} label={filesText.search.close} onPress={closeSearch} />;
    if (history.status !== 'nonEmpty') return null;
    return (
      <IconButton
        icon={Search}
        label={filesText.search.open}
        onPress={() => setIsSearching(true)}
      />
    );
  }

  const emptyStateByStatus = {
    loading: null,
    empty: <EmptyHistory />,
    nonEmpty: <EmptyResult query={query} onReset={() => changeQuery(UNFILTERED_QUERY)} />,
  };

  return (
    <TabScreen
      title={
        selectedCount > 0
          ? filesText.selection.title(selectedCount)
          : text.common.tabs.ReceivedFiles
      }
      actions={renderHeaderButton()}
      isScrollable={false}
    >
      <FilterLayout
        selectedCategory={query.category}
        onChange={(category) => changeQuery({ category })}
        searchField={
          isSearching && (
            <SearchField
              searchText={query.searchText}
              onChange={(searchText) => changeQuery({ searchText })}
              onClose={selectedCount > 0 ? selection.clearFiles : closeSearch}
            />
          )
        }
      >
        <PagedList
          fetchPage={(range) => engine.queryReceivedFiles(query, range)}
          revision={history.revision}
          queryKey={JSON.stringify(query)}
          empty={emptyStateByStatus[history.status]}
          bottomInset={bottomInset}
          renderRow={(file, { previousRow, nextRow }) => (
            <DaySegment file={file} previousFile={previousRow} nextFile={nextRow}>
              <ReceivedFileRow
                file={file}
                actions={actions}
                isSelecting={selectedCount > 0}
                isSelected={selection.hasFile(file)}
                onToggle={selection.toggleFile}
              />
            </DaySegment>
          )}
        />
      </FilterLayout>
      {selectedCount > 0 && <SelectionToolbar selection={selection} actions={actions} />}
      {actions.dialog && <FileDialogSheet dialog={actions.dialog} actions={actions} />}
    </TabScreen>
  );
}

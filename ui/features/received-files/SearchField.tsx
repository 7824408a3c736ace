import Search from 'lucide-react-native/icons/search';

import { TextField } from '../../primitives';
import { useShortcuts } from '../../primitives/useShortcuts';
import { text } from '../../text';

interface SearchFieldProps {
  searchText: string;
  onChange: (searchText: string) => void;
  onClose: () => void;
}

export function SearchField({ searchText, onChange, onClose }: SearchFieldProps) {
  useShortcuts({ onClose });
  return (
    <TextField
      label={text.receivedFiles.search.label}
      isLabelHidden
      icon={Search}
      placeholder={text.receivedFiles.search.placeholder}
      value={searchText}
      onChangeText={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
    />
  );
}

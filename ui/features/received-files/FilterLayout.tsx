import { FILE_CATEGORIES, type FileCategory } from '@sidehop/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FileArtwork } from '../../components';
import {
  Chip,
  HorizontalStrip,
  Icon,
  Row,
  RowGroup,
  SectionHeader,
  useTabBarInset,
} from '../../primitives';
import { ScrollArea } from '../../primitives/page';
import { text } from '../../text';
import { PAGE_MARGIN, useLayout } from '../../theme';

const filesText = text.receivedFiles;

const OPTIONS = [
  { category: null, label: filesText.allCategories },
  ...FILE_CATEGORIES.map((category) => ({ category, label: filesText.categories[category] })),
];

interface CategoryFilterProps {
  selectedCategory: FileCategory | null;
  onChange: (category: FileCategory | null) => void;
}

function CategoryChips({ selectedCategory, onChange }: CategoryFilterProps) {
  return (
    <View role="radiogroup" aria-label={filesText.filterLabel}>
      <HorizontalStrip>
        {OPTIONS.map(({ category, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={category === selectedCategory}
            onPress={() => onChange(category)}
          />
        ))}
      </HorizontalStrip>
    </View>
  );
}

function CategorySidebar({ selectedCategory, onChange }: CategoryFilterProps) {
  return (
    <RowGroup role="radiogroup" aria-label={filesText.filterLabel}>
      {OPTIONS.map(({ category, label }) => {
        const isSelected = category === selectedCategory;
        return (
          <Row
            key={label}
            role="radio"
            aria-checked={isSelected}
            leading={<FileArtwork kind={category ?? 'directory'} size={28} />}
            title={label}
            titleColor={isSelected ? 'accent' : 'text'}
            trailing={isSelected && <Icon icon={Check} color="accent" size={20} />}
            onPress={() => onChange(category)}
          />
        );
      })}
    </RowGroup>
  );
}

interface FilterLayoutProps extends CategoryFilterProps {
  searchField: ReactNode;
  children: ReactNode;
}

/** Offers the categories as chips above `children`, or as a left column in a wide window. */
export function FilterLayout({ searchField, children, ...filterProps }: FilterLayoutProps) {
  const { isWide } = useLayout();
  const paddingBottom = useTabBarInset();
  return (
    <View style={styles.columns}>
      {isWide && (
        <ScrollArea style={styles.sidebar} contentContainerStyle={{ paddingBottom }}>
          <SectionHeader title={filesText.filterLabel} />
          <CategorySidebar {...filterProps} />
        </ScrollArea>
      )}
      <View style={styles.listColumn}>
        <View style={styles.filters}>
          {Boolean(searchField) && <View style={styles.searchField}>{searchField}</View>}
          {!isWide && <CategoryChips {...filterProps} />}
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidebar: { flexGrow: 0, width: 272 },
  listColumn: { flex: 1 },
  searchField: { marginVertical: 5 },
  filters: { paddingHorizontal: PAGE_MARGIN },
});

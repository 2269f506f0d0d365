import { useState } from 'react';
import { View } from 'react-native';

import { space, useGutter } from '../../theme';
import { toggled } from '../../utils/lists';
import { Button } from '../Button';
import { ChoiceMark } from '../ChoiceMark';
import { TextBox } from '../forms/TextBox';
import { ChoiceRow, ListRow } from '../ListRow';
import { PagedList } from '../PagedList';
import { Words } from '../Words';
import { Sheet } from './Sheet';

const keyOf = (option) => String(option.value);

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

function matching(options, search) {
  const position = (option) => plain(option.label).indexOf(plain(search));
  return options
    .filter((option) => position(option) >= 0)
    .sort((one, other) => Math.sign(position(one)) - Math.sign(position(other)));
}

/**
 * A search box over options `{ value, label, detail?, icon? }` that the caller finds, by `query`.
 * `onChange` gets the value and its option, or with `multiple` the new list.
 */
export function SearchSheet({
  searchLabel = 'Search',
  search,
  onSearch,
  query,
  options,
  value,
  multiple,
  onChange,
  emptyText = 'Nothing matches that. Check the spelling, or try fewer letters.',
  ...sheet
}) {
  const gutter = useGutter();
  const chosen = multiple ? (value ?? []) : [value];

  function handleClose() {
    onSearch('');
    sheet.onClose();
  }

  function handlePick(option) {
    handleClose();
    onChange(option.value, option);
  }

  function renderOption(option) {
    const selected = chosen.includes(option.value);
    const row = { title: option.label, detail: option.detail, icon: option.icon };
    if (multiple) {
      const handleToggle = () => onChange(toggled(chosen, option.value));
      return <ChoiceRow multiple selected={selected} onPress={handleToggle} {...row} />;
    }
    return (
      <ListRow
        aria-current={selected}
        accessibilityState={{ selected }}
        end={selected ? <ChoiceMark selected /> : null}
        onPress={() => handlePick(option)}
        {...row}
      />
    );
  }

  return (
    <Sheet
      {...sheet}
      fill
      onClose={handleClose}
      footer={multiple && <Button label="Done" onPress={handleClose} />}
    >
      <View style={{ paddingHorizontal: gutter, paddingVertical: space.sm }}>
        <TextBox
          icon="magnify"
          aria-label={searchLabel}
          placeholder={searchLabel}
          inputMode="search"
          autoCorrect={false}
          value={search}
          onChangeText={onSearch}
        />
      </View>
      <PagedList
        query={query}
        items={options}
        keyOf={keyOf}
        renderItem={renderOption}
        extraData={value}
        gap={null}
        gutter={gutter}
        empty={
          <Words role="status" color="inkSoft" style={{ paddingVertical: space.lg }}>
            {emptyText}
          </Words>
        }
      />
    </Sheet>
  );
}

/** A search sheet over a fixed list of options, such as countries. */
export function PickerSheet({ options, query = { data: options }, ...props }) {
  const [search, setSearch] = useState('');
  return (
    <SearchSheet
      search={search}
      onSearch={setSearch}
      query={query}
      options={search ? matching(options, search) : options}
      {...props}
    />
  );
}

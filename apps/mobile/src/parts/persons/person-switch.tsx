import { router, useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { create } from 'zustand';
import { useStrings } from '@/i18n/strings';
import { BehindLine } from '@/parts/just-eaten/behind-line';
import { usePerson, usePersons, useSelectPerson } from '@/state/diary/persons';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Group } from '@/ui/list';
import { useRoom } from '@/ui/room';
import { HEADER_TEXT } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { PersonRow } from './person-row';
import { personChoiceStrings } from './strings';

/** A header of this width, at the size of its text, has room for any first name beside its buttons. */
const WIDE_HEADER = 380;
/** In a narrower one, a name of more letters than this needs the avatar's room. */
const SHORT_NAME = 5;
/** A name of more letters than this is set smaller, on two lines. */
const LONG_NAME = 9;

const styles = StyleSheet.create({
  switch: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.sm },
  current: { padding: space.md },
});

/** Outside the component, since the Meal tab draws its header anew once the draft has loaded. */
const useOpenFor = create<{ personId: string | null }>(() => ({ personId: null }));

/** The selected person's name, which opens the list of the others. */
export const PersonSwitch = memo(function PersonSwitch(): ReactNode {
  const t = useStrings(personChoiceStrings);
  const person = usePerson();
  const persons = usePersons();
  const selectPerson = useSelectPerson();
  const isFocused = useIsFocused();
  const { scale } = useRoom();
  const crowded = useWindowDimensions().width / scale < WIDE_HEADER;
  const long = person.name.length > LONG_NAME;
  const open = useOpenFor(({ personId }) => personId === person.id) && isFocused;
  const setOpen = (opens: boolean): void => useOpenFor.setState({ personId: opens ? person.id : null });

  const choose = (personId: string): void => {
    setOpen(false);
    selectPerson(personId);
  };
  const manage = (): void => {
    setOpen(false);
    router.push('/persons');
  };
  const current = (
    <View style={styles.current}>
      <Icon glyph={Check} tone="accent" />
    </View>
  );
  return (
    <>
      <Touchable aria-label={t.switchPerson(person.name)} style={styles.switch} onPress={() => setOpen(true)}>
        {!(crowded && person.name.length > SHORT_NAME) && <Avatar person={person} size={34} />}
        <Text
          testID="person-name"
          variant={long ? 'strong' : 'heading'}
          numberOfLines={2}
          maxFontSizeMultiplier={crowded ? HEADER_TEXT : undefined}
        >
          {person.name}
        </Text>
        <Icon glyph={ChevronDown} size={20} tone="muted" />
      </Touchable>
      {open && (
        <Sheet
          title={t.pickerTitle}
          onClose={() => setOpen(false)}
          footer={<Button kind="neutral" glyph={Users} label={t.manage} onPress={manage} />}
        >
          <Group>
            {persons.map((other) => (
              <PersonRow
                key={other.id}
                person={other}
                onPress={() => choose(other.id)}
                accessory={other.id === person.id && current}
              />
            ))}
          </Group>
          <BehindLine />
        </Sheet>
      )}
    </>
  );
});

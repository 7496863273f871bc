import {useState} from 'react';

import {LONGEST_NAME} from '../../logic/collections';
import {say} from '../../logic/localization';
import {ActionButton} from '../buttons/ActionButton';
import {TextField} from '../inputs/TextField';
import {Prose} from '../text/Prose';
import {useSingleRun} from '../useSingleRun';
import {Sheet, SheetBody, SheetButtons, useFocusInSheet} from './Sheet';

/**
 * Asks for a collection's name. `onSubmit(name)` resolves to `{ok, phrase}`; a
 * refusal shows under the field and keeps what was typed.
 */
export function NameForm({initialName = '', onSubmit, onClose}) {
  const [name, setName] = useState(initialName);
  const [problem, setProblem] = useState(null);
  const submit = useSingleRun(async () => {
    const {ok, phrase} = await onSubmit(name);
    return ok ? onClose() : setProblem(phrase);
  });

  return (
    <SheetBody>
      <TextField
        blurOnSubmit={false}
        enterKeyHint="done"
        label={say('collections.name')}
        maxLength={LONGEST_NAME}
        onChangeText={setName}
        onSubmitEditing={submit}
        ref={useFocusInSheet()}
        selectTextOnFocus
        testID="name.input"
        value={name}
      />
      {problem && <Prose kind="error">{say(problem)}</Prose>}
      <SheetButtons>
        <ActionButton
          kind="quiet"
          label={say('actions.cancel')}
          onPress={onClose}
          testID="name.cancel"
        />
        <ActionButton
          label={say('actions.save')}
          onPress={submit}
          testID="name.save"
        />
      </SheetButtons>
    </SheetBody>
  );
}

/** That form in a sheet of its own. With an `initialName`, it renames. */
export function NameSheet(props) {
  const title = say(
    props.initialName ? 'collections.rename' : 'collections.new',
  );
  return (
    <Sheet onClose={props.onClose} testID="name" title={title}>
      <NameForm {...props} />
    </Sheet>
  );
}

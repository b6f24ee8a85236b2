import { useState, type ReactElement } from 'react';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { TextField } from '@/components/common/fields/TextField';
import { requestDeletion } from '@/stores/account';

const CONFIRMATION = 'DELETE';

export function ConfirmDeletion({ onClose }: { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function submit(): void {
    if (typed.trim().toUpperCase() === CONFIRMATION) void requestDeletion();
    else setError(`That is not the word ${CONFIRMATION}, so nothing has changed.`);
  }

  return (
    <Dialog title="Delete everything?" message="This cannot be undone or cancelled." onClose={onClose}>
      <TextField
        label={`Type ${CONFIRMATION} to confirm`}
        value={typed}
        error={error}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChange={(text) => {
          setTyped(text);
          setError(undefined);
        }}
      />
      <Button variant="danger" label="Delete everything" onPress={submit} />
      <Button variant="plain" label="Keep my data" onPress={onClose} />
    </Dialog>
  );
}

import { removeHeldCopy, type HeldCopy } from '@/stores/heldCopies';
import { confirm } from '@/components/common/questions';

const WHAT_GOES =
  'This may be the only copy. Whatever the server does not have is lost for good. No account is deleted.';
const REQUEST_GOES = 'This device also stops asking the server to delete the account.';

export async function askToRemove({ id, deletionTyped }: HeldCopy): Promise<void> {
  const sure = await confirm({
    title: 'Remove the held diary?',
    message: deletionTyped ? `${WHAT_GOES} ${REQUEST_GOES}` : WHAT_GOES,
    confirmLabel: 'Remove diary',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (sure) await removeHeldCopy(id);
}

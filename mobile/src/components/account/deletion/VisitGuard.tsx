import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { DELETION_PAGE, signOut, useAccount } from '@/stores/account';

/** Ends a visit once its page is left, by whatever way, and also if that happened while the sign-in was under way. */
export function VisitGuard(): null {
  const hasLeft = usePathname() !== DELETION_PAGE;
  const phase = useAccount((account) => account.phase);
  useEffect(() => {
    if (hasLeft && phase === 'visiting') void signOut();
    // A deletion cannot be cancelled, and its page is the only one that shows how it ends.
    if (hasLeft && phase === 'deleting') router.navigate(DELETION_PAGE);
  }, [hasLeft, phase]);
  return null;
}

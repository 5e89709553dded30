import { useEffect } from 'react';
import { showProblem } from '../../components/design-system';
import { refusedEdit, startBagQueue } from '../../services/bag-queue';

/** Sends waiting bag edits on whatever screen the shopper is, and says when one is refused. */
export function BagQueueRunner(): null {
  useEffect(startBagQueue, []);
  useEffect(() => refusedEdit.subscribe(() => showProblem(refusedEdit.get())), []);
  return null;
}

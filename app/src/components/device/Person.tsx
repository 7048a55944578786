import type { Notice } from '../../utils/records';
import { IconLine } from '../ui';

/** Whose letter it is, for someone who keeps several people's. */
export function Person({ notice: { person } }: { notice: Notice }) {
  return (
    !!person && (
      <IconLine icon="person" bold>
        {person}
      </IconLine>
    )
  );
}

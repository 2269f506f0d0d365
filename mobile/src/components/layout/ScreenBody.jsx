import { useGutter } from '../../theme';
import { PagedList } from '../PagedList';
import { BodyContent, ScrollBody } from './ScrollBody';

/** A ScrollBody that can go on with the rows of a `list`. */
export function ScreenBody({ list, ...body }) {
  const gutter = useGutter();
  if (!list) return <ScrollBody {...body} />;
  return (
    <PagedList
      header={<BodyContent {...body} />}
      gutter={gutter}
      bottomSpace={body.bottomSpace}
      {...list}
    />
  );
}

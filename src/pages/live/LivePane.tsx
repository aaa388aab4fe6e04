import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useLiveBranchId } from './useLiveBranchId';
import { BranchFilter } from '../../components/filters/BranchFilter';
import { FilterBar } from '../../components/filters/FilterBar';
import { Row } from '../../components/layout/Stack';
import { TwoPane } from '../../components/layout/TwoPane';
import { filtersChanged } from '../../redux/filtersSlice';
import { useAppDispatch } from '../../redux/hooks';

interface LivePaneProps extends PropsWithChildren {
  /** Shown after the branch filter. On a narrow screen they wrap together. */
  filters?: ReactNode;
  detail: ReactNode;
}

/** The layout of a Live sub-tab: the filters above `children`, beside `detail` on a tablet. */
export function LivePane({ filters, detail, children }: LivePaneProps): ReactElement {
  const dispatch = useAppDispatch();
  const selectedBranchId = useLiveBranchId();
  const list = (
    <>
      <FilterBar>
        <BranchFilter
          permissions={['live.view']}
          value={selectedBranchId}
          onChange={(branchId) => dispatch(filtersChanged({ branchId }))}
        />
        <Row>{filters}</Row>
      </FilterBar>
      {children}
    </>
  );
  return <TwoPane list={list} detail={detail} />;
}

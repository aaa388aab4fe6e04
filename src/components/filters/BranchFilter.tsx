import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectChip } from './SelectChip';
import type { PermissionCode } from '../../api/generated';
import { useBranches } from '../../hooks/useBranches';
import { BranchIcon } from '../../theme/icons';

interface BranchFilterProps {
  /** A branch is listed if the user holds all of these for it. */
  permissions: PermissionCode[];
  /** Null selects all permitted branches. */
  value: string | null;
  onChange: (branchId: string | null) => void;
}

export function BranchFilter({ permissions, value, onChange }: BranchFilterProps): ReactElement {
  const { t } = useTranslation();
  const branchOptions = useBranches(...permissions).map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  const options =
    branchOptions.length === 1
      ? branchOptions.map(({ label }) => ({ value, label }))
      : [{ value: null, label: t('common.allBranches') }, ...branchOptions];
  return (
    <SelectChip
      title={t('common.branch')}
      icon={BranchIcon}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

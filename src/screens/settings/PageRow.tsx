import type { ReactElement } from 'react';
import { useListDetail } from '../../ui/ListDetailContext';
import { ListRow } from '../../ui/ListRow';
import type { RowContentProps } from '../../ui/RowContent';
import type { SettingsParamList } from './routes';

interface PageRowProps extends RowContentProps {
  page: keyof SettingsParamList;
  value?: string;
}

/** A row of the Settings list that opens `page`. */
export function PageRow({ page, ...rowProps }: PageRowProps): ReactElement {
  const { openDetail, selectedRoute } = useListDetail<SettingsParamList>();
  return (
    <ListRow
      {...rowProps}
      isSelected={selectedRoute?.name === page}
      onPress={() => openDetail(page)}
    />
  );
}

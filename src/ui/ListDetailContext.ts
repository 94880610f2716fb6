import type { ParamListBase, Route } from '@react-navigation/native';
import { createContext, useContext } from 'react';

type DetailRoute<ParamList> = {
  [Name in keyof ParamList]: { key: string; name: Name; params: ParamList[Name] };
}[keyof ParamList];

interface ListDetail<ParamList> {
  /** The detail beside the list, which the list highlights. It is `null` in a narrow layout. */
  selectedRoute: DetailRoute<ParamList> | null;
  /** Replaces the open detail. A detail with unsaved edits can prevent this. */
  openDetail<Name extends keyof ParamList & string>(
    name: Name,
    ...params: undefined extends ParamList[Name]
      ? [params?: ParamList[Name]]
      : [params: ParamList[Name]]
  ): void;
}

export const ListDetailContext = createContext<{
  selectedRoute: Route<string> | null;
  openDetail(name: string, params?: object): void;
} | null>(null);

export function useListDetail<ParamList extends ParamListBase>(): ListDetail<ParamList> {
  const listDetail = useContext(ListDetailContext);
  if (!listDetail) throw new Error('useListDetail requires a list-detail Navigator as an ancestor');
  return listDetail as ListDetail<ParamList>;
}

import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

const OutletRegistryContext = createContext<Dispatch<SetStateAction<string[]>> | null>(null);
const NestedDialogContext = createContext<{ outletId: string; dialog: ReactNode } | null>(null);

/** Renders `dialog` inside the last opened dialog among `children`, if there is one, since iOS shows it only there. */
export function NestedDialogProvider({
  dialog,
  children,
}: {
  dialog: ReactNode;
  children: ReactNode;
}): ReactNode {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const outletId = outletIds.at(-1);
  return (
    <>
      <OutletRegistryContext value={setOutletIds}>
        <NestedDialogContext value={dialog && outletId ? { outletId, dialog } : null}>
          {children}
        </NestedDialogContext>
      </OutletRegistryContext>
      {!outletId && dialog}
    </>
  );
}

export function NestedDialogOutlet(): ReactNode {
  const outletId = useId();
  const setOutletIds = use(OutletRegistryContext);
  const nestedDialog = use(NestedDialogContext);
  useEffect(() => {
    setOutletIds?.((ids) => [...ids, outletId]);
    return () => setOutletIds?.((ids) => ids.filter((id) => id !== outletId));
  }, [setOutletIds, outletId]);
  return (
    nestedDialog?.outletId === outletId && (
      <OutletRegistryContext value={null}>{nestedDialog.dialog}</OutletRegistryContext>
    )
  );
}

import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const SheetCountContext = createContext<((update: (count: number) => number) => void) | null>(null);

/** Draws sheets above `children`, which screen readers skip while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setSheetCount?.((count) => count + 1);
    return () => setSheetCount?.((count) => count - 1);
  }, [setSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });

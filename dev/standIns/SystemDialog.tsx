import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { create } from 'zustand';

type SystemDialog = { title: string; body: string; choices: string[]; resolve: (choice: string) => void };

const useDialogStore = create<{ dialog: SystemDialog | null }>(() => ({ dialog: null }));

/** Stands in for a dialog of the phone's operating system. Resolves to the chosen label. */
export async function showSystemDialog(title: string, body: string, choices: string[]): Promise<string> {
  const choice = await new Promise<string>((resolve) =>
    useDialogStore.setState({ dialog: { title, body, choices, resolve } }),
  );
  useDialogStore.setState({ dialog: null });
  return choice;
}

export function SystemDialogView(): ReactNode {
  const { dialog } = useDialogStore();
  if (!dialog) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" aria-label={dialog.title} style={styles.dialog}>
        <Text style={styles.title}>{dialog.title} (preview)</Text>
        <Text selectable>{dialog.body}</Text>
        <View style={styles.choices}>
          {dialog.choices.map((choice) => (
            <Pressable
              key={choice}
              role="button"
              onPress={() => dialog.resolve(choice)}
              style={styles.choice}
            >
              <Text style={styles.title}>{choice}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', backgroundColor: '#00000066' },
  dialog: { gap: 12, margin: 12, padding: 20, borderRadius: 20, backgroundColor: '#ffffff' },
  title: { fontSize: 16, fontWeight: '600' },
  choices: { flexDirection: 'row', gap: 10 },
  choice: { flex: 1, alignItems: 'center', padding: 14, borderRadius: 12, backgroundColor: '#e2e8f0' },
});

import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ScrollScreen } from '@/components/Screen';
import { Toggle } from '@/components/Toggle';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { resetStorage } from '../launch';
import { relaunchApp } from '../launchOptions';
import { SCENARIO_GROUPS, type DevServices } from '../scenarios/Scenario';
import { scenarios } from '../scenarios/scenarios';
import {
  pickWorkoutFile,
  WORKOUT_FILE_SCENARIO_NAME,
  workoutFileScenario,
} from '../scenarios/workoutFileScenario';

interface ScenarioPickerProps {
  services: DevServices;
  onClose: () => void;
}

export function ScenarioPicker({ services, onClose }: ScenarioPickerProps): ReactElement {
  const [skipsWelcome, setSkipsWelcome] = useState(true);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function startScenario(scenarioName: string): Promise<void> {
    try {
      if (scenarioName === WORKOUT_FILE_SCENARIO_NAME && !(await pickWorkoutFile(services))) return;
      await resetStorage(services);
      await relaunchApp(scenarioName, skipsWelcome);
    } catch (error) {
      setErrorMessage(error instanceof Error ? error.message : String(error));
    }
  }

  return (
    <Modal aria-label="Scenarios" backdropColor={colors.backgroundTop} onRequestClose={onClose}>
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={styles.root}>
          <View style={styles.header}>
            <AppText role="heading" variant="title">
              Scenarios
            </AppText>
            <Button label="Close" variant="secondary" size="compact" onPress={onClose} />
          </View>
          {errorMessage !== null && (
            <AppText role="alert" color={colors.danger} style={styles.error}>
              {errorMessage}
            </AppText>
          )}
          <ScrollScreen>
            <AppText color={colors.textSecondary}>
              Each one restarts the app as a fresh install.
            </AppText>
            <ListGroup>
              <ListRow
                title="Skip Welcome"
                trailing={
                  <Toggle
                    label="Skip Welcome"
                    value={skipsWelcome}
                    onValueChange={setSkipsWelcome}
                  />
                }
              />
              <ListRow
                title={workoutFileScenario.title}
                subtitle={workoutFileScenario.description}
                onPress={() => startScenario(WORKOUT_FILE_SCENARIO_NAME)}
              />
            </ListGroup>
            {SCENARIO_GROUPS.map((group) => (
              <ListGroup key={group} title={group}>
                {Object.entries(scenarios)
                  .filter(([, scenario]) => scenario.group === group)
                  .map(([name, { title, description }]) => (
                    <ListRow
                      key={name}
                      title={title}
                      subtitle={description}
                      onPress={() => startScenario(name)}
                    />
                  ))}
              </ListGroup>
            ))}
          </ScrollScreen>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.backgroundTop },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.lg,
  },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

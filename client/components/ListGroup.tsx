import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@core/theme/colors';

import { Panel } from './Panel';
import { SectionHeader } from './SectionHeader';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** Rows in one panel, separated by hairlines. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  return (
    <View>
      {title !== undefined && <SectionHeader title={title} />}
      <Panel isPadded={false}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.divider },
});

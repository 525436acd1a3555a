import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { Panel } from './Panel';

/** A panel of rows with a divider between each pair. */
export function ListGroup({ children }) {
  return (
    <Panel style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});

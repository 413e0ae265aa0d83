import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {PressableScale} from '../../../components/PressableScale';
import {TAB_ROLE} from '../../../components/tabRole';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useAppContext} from '../../../providers/AppContextProvider';
import {useTheme} from '../../../providers/ThemeProvider';
import {PAGE_MARGIN, RADIUS, SPACING} from '../../../theme/layout';
import {MAX_CONTROL_FONT_SCALE} from '../../../theme/typography';
import {DockSurface} from './DockSurface';
import {type Tool, TOOL_GROUPS, TOOL_NAMES} from './tools';

interface DockProps extends PropsWithChildren {
  tool: Tool;
  /** Marks the Results tab. */
  hasNewResult?: boolean;
  onSelectTool: (tool: Tool) => void;
}

/** The tool tabs, the selected tool's panel as `children`, and the switch between the two groups. */
export function Dock({
  tool: selectedTool,
  hasNewResult,
  onSelectTool,
  children,
}: DockProps): ReactNode {
  const {palette} = useTheme();
  const {haptics} = useAppContext().services;
  const rowSpacing = useIsShortScreen() ? 0 : 6;
  const selectedGroup = TOOL_GROUPS.find(group => group.tools.includes(selectedTool));

  function selectTool(tool: Tool): void {
    if (tool !== selectedTool) {
      haptics.playEffect('selection');
      onSelectTool(tool);
    }
  }

  return (
    <DockSurface>
      <View role="tablist" style={[styles.tools, {marginVertical: rowSpacing}]}>
        {selectedGroup?.tools.map(tool => (
          <PressableScale
            key={tool}
            role={TAB_ROLE}
            aria-selected={tool === selectedTool}
            onPress={() => selectTool(tool)}
            style={styles.tool}
          >
            <AppText
              variant="buttonSmall"
              color={tool === selectedTool ? 'textPrimary' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {TOOL_NAMES[tool]}
            </AppText>
            {tool === 'results' && hasNewResult && (
              <View style={[styles.dot, {backgroundColor: palette.creditIcon}]} />
            )}
            {tool === selectedTool && (
              <View style={[styles.underline, {backgroundColor: palette.accent}]} />
            )}
          </PressableScale>
        ))}
      </View>
      <View style={styles.panel}>{children}</View>
      <View
        role="tablist"
        style={[styles.groups, {padding: rowSpacing / 2, backgroundColor: palette.backgroundTop}]}
      >
        {TOOL_GROUPS.map(group => {
          const isSelected = group === selectedGroup;
          const color = isSelected ? 'textPrimary' : 'textSecondary';
          return (
            <PressableScale
              key={group.name}
              role={TAB_ROLE}
              aria-label={group.name}
              accessibilityHint={`${group.badge} tools`}
              aria-selected={isSelected}
              onPress={() => selectTool(isSelected ? selectedTool : group.tools[0])}
              style={[styles.group, isSelected && {backgroundColor: palette.tileSurface}]}
            >
              <Icon name={group.icon} size={16} color={color} />
              <AppText
                variant="buttonSmall"
                color={color}
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {group.name}
              </AppText>
              <AppText
                variant="label"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              >
                {group.badge}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </DockSurface>
  );
}

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', justifyContent: 'center', paddingHorizontal: SPACING.md},
  tool: {flexGrow: 1, maxWidth: 104, alignItems: 'center', justifyContent: 'center'},
  underline: {position: 'absolute', bottom: 7, width: 18, height: 3, borderRadius: RADIUS.pill},
  dot: {position: 'absolute', top: 8, right: 4, width: 7, height: 7, borderRadius: RADIUS.pill},
  panel: {flex: 1},
  groups: {
    flexDirection: 'row',
    marginHorizontal: PAGE_MARGIN,
    borderRadius: RADIUS.button,
  },
  group: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.tile,
  },
});

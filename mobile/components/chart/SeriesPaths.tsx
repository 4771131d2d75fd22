import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { buildChartPaths, type PlottedPoint } from '../../lib/history/chartPaths';
import type { TimeRange } from '../../lib/history/period';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SeriesPathsProps {
  segments: PlottedPoint[][];
  animatedViewport: SharedValue<TimeRange>;
  width: number;
  isStepped: boolean;
  color: string;
}

export function SeriesPaths(props: SeriesPathsProps) {
  const { segments, animatedViewport, width, isStepped, color } = props;
  const paths = useDerivedValue(() =>
    buildChartPaths(segments, animatedViewport.get(), width, isStepped),
  );
  const bandProps = useAnimatedProps(() => ({ d: paths.get().band }));
  const lineProps = useAnimatedProps(() => ({ d: paths.get().line }));

  return (
    <G stroke={color} strokeLinecap="round" strokeLinejoin="round">
      {/* The outline keeps a spike visible that is only one point wide. */}
      <AnimatedPath
        animatedProps={bandProps}
        fill={color}
        fillOpacity={0.16}
        strokeOpacity={0.28}
      />
      <AnimatedPath animatedProps={lineProps} fill="none" strokeWidth={2} />
    </G>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import { SCREEN_OPTIONS } from '../../../../lib/navigation';

/** DeviceHeader switches between the sections. As tabs, they keep their state while hidden. */
export default function DeviceSectionsLayout() {
  return <Tabs tabBar={() => null} backBehavior="none" screenOptions={SCREEN_OPTIONS} />;
}

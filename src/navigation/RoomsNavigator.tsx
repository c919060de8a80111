import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BuildingPickerScreen } from '../screens/rooms/BuildingPickerScreen';
import { OccupantsScreen } from '../screens/rooms/OccupantsScreen';
import { RoomPickerScreen } from '../screens/rooms/RoomPickerScreen';
import type { RoomsRoutes } from './routes';
import { useStackOptions } from './use-stack-options';

const Stack = createNativeStackNavigator<RoomsRoutes>();

export function RoomsNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="BuildingPicker" component={BuildingPickerScreen} />
      <Stack.Screen name="RoomPicker" component={RoomPickerScreen} />
      <Stack.Screen name="Occupants" component={OccupantsScreen} />
    </Stack.Navigator>
  );
}

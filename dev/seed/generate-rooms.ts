import type { Room } from '@foyer/core';
import { BUILDINGS, FIXTURE_ROOMS } from './fixture-rooms';

const ROOMS_PER_FLOOR = 36;
const FIRST_ROOM_ID = 1000;

const buildings = Object.values(BUILDINGS);
const fixtureRooms = Object.values(FIXTURE_ROOMS);

function formatRoomName(roomIndex: number): string {
  const floor = 1 + Math.floor(roomIndex / ROOMS_PER_FLOOR);
  return String(floor * 100 + 1 + (roomIndex % ROOMS_PER_FLOOR));
}

function isFixtureRoom({ buildingId, name }: Omit<Room, 'id'>): boolean {
  return fixtureRooms.some(
    room => room.buildingId === buildingId && room.name === name,
  );
}

/** Spreads `roomCount` rooms evenly over the buildings, skipping the fixture rooms. */
export function generateRooms(roomCount: number): Room[] {
  const roomsPerBuilding = Math.ceil(
    (roomCount + fixtureRooms.length) / buildings.length,
  );
  return Array.from({ length: roomsPerBuilding }, (_, roomIndex) =>
    formatRoomName(roomIndex),
  )
    .flatMap(name => buildings.map(({ id }) => ({ buildingId: id, name })))
    .filter(room => !isFixtureRoom(room))
    .slice(0, roomCount)
    .map((room, index) => ({ id: String(FIRST_ROOM_ID + index), ...room }));
}

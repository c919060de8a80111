import type { Building, Room } from '@foyer/core';

export const BUILDINGS = {
  oakHall: { id: '1', name: 'Oak Hall' },
  birchHouse: { id: '2', name: 'Birch House' },
  cedarCourt: { id: '3', name: 'Cedar Court' },
  aspenLodge: { id: '4', name: 'Aspen Lodge' },
  elmTower: { id: '5', name: 'Elm Tower' },
  hawthornHall: { id: '6', name: 'Hawthorn Hall' },
  juniperCommons: { id: '7', name: 'Juniper Commons' },
  lindenHouse: { id: '8', name: 'Linden House' },
  mapleHall: { id: '9', name: 'Maple Hall' },
  rowanTerrace: { id: '10', name: 'Rowan Terrace' },
  sycamoreApartments: { id: '11', name: 'Sycamore Graduate Apartments' },
  willowVillage: { id: '12', name: 'Willow Village' },
} satisfies Record<string, Building>;

const { oakHall, birchHouse, cedarCourt, sycamoreApartments } = BUILDINGS;

/** No generated resident is booked into these rooms. `oak215` is empty. */
export const FIXTURE_ROOMS = {
  oak2: { id: '1', buildingId: oakHall.id, name: '2' },
  oak10: { id: '2', buildingId: oakHall.id, name: '10' },
  oak10A: { id: '3', buildingId: oakHall.id, name: '10A' },
  oak108: { id: '4', buildingId: oakHall.id, name: '108' },
  oak211: { id: '5', buildingId: oakHall.id, name: '211' },
  oak212: { id: '6', buildingId: oakHall.id, name: '212' },
  oak213: { id: '7', buildingId: oakHall.id, name: '213' },
  oak214: { id: '8', buildingId: oakHall.id, name: '214' },
  oak215: { id: '9', buildingId: oakHall.id, name: '215' },
  oak216: { id: '10', buildingId: oakHall.id, name: '216' },
  birch3B: { id: '11', buildingId: birchHouse.id, name: '3B' },
  birch120: { id: '12', buildingId: birchHouse.id, name: '120' },
  cedar305: { id: '13', buildingId: cedarCourt.id, name: '305' },
  cedar412: { id: '14', buildingId: cedarCourt.id, name: '412' },
  sycamore101: { id: '15', buildingId: sycamoreApartments.id, name: '101' },
} satisfies Record<string, Room>;

export const props = {
  formats: ['code-39'],
  isActive: true,
  isTorchOn: false,
  onDecode: jest.fn(),
  onStart: jest.fn(),
  onError: jest.fn(),
};

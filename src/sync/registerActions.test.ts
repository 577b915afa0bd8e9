import { setUpTestRegisters } from '../../dev/testing/testRegister';
import { withClosedRegisters } from './registerActions';

const startRegister = setUpTestRegisters();

describe('withClosedRegisters', () => {
  it('reports isSelling false before revokeAccess runs', async () => {
    const register = await startRegister();
    const revokeAccess = jest.fn(() => register.serverRegister.isSelling);

    await withClosedRegisters(register.device, [register.bazaar.id], revokeAccess);

    expect(revokeAccess).toHaveReturnedWith(false);
  });

  it('reopens the register when revokeAccess rejects', async () => {
    const register = await startRegister();
    const revokeAccess = () => Promise.reject(new Error('invalid_password'));

    await expect(
      withClosedRegisters(register.device, [register.bazaar.id], revokeAccess),
    ).rejects.toThrow();
    await register.waitUntil(() => register.sellingBlock === null);

    expect(register.serverRegister.isSelling).toBe(true);
  });

  it('does not close an offline register', async () => {
    const register = await startRegister();
    register.services.network.setOffline(true);

    await expect(
      withClosedRegisters(register.device, [register.bazaar.id], jest.fn()),
    ).rejects.toThrow();

    expect(register.sellingBlock).toBeNull();
  });
});

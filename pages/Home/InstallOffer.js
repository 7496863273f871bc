/** A phone app is installed already. */
export const InstallOffer = () => null;

/** An init script that gives the page `loseContext` and `loseAndRestoreContext`, for its newest GL context. */
export const CONTEXT_LOSS_SCRIPT = `
  const getContext = HTMLCanvasElement.prototype.getContext;
  HTMLCanvasElement.prototype.getContext = function (type, options) {
    const context = getContext.call(this, type, options);
    if (type !== 'webgl2') return context;
    window.loseContext = () => context.getExtension('WEBGL_lose_context').loseContext();
    window.loseAndRestoreContext = () =>
      new Promise((resolve) => {
        const extension = context.getExtension('WEBGL_lose_context');
        // A context can be restored only after its loss event has been dispatched.
        this.addEventListener('webglcontextlost', () => setTimeout(() => extension.restoreContext()), { once: true });
        this.addEventListener('webglcontextrestored', () => resolve());
        extension.loseContext();
      });
    return context;
  };`;

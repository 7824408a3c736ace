#pragma once

#include <windows.h>

namespace Sidehop {

// Returns false if Sidehop already runs in this logon session. The lock lasts until exit.
bool AcquireInstanceLock();
// Lets `ActivateFirstInstance` find `window` from another process.
void MarkInstanceWindow(HWND window);
void ActivateFirstInstance();

} // namespace Sidehop

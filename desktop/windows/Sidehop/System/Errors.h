#pragma once

#include <windows.h>

#include <system_error>

namespace Sidehop {

// For a function that reports its error through `GetLastError`.
inline void CheckWin32(bool isSuccess, char const *functionName) {
  if (isSuccess) return;
  throw std::system_error(static_cast<int>(GetLastError()), std::system_category(), functionName);
}

inline void CheckHresult(HRESULT result, char const *functionName) {
  if (FAILED(result)) throw std::system_error(result, std::system_category(), functionName);
}

} // namespace Sidehop

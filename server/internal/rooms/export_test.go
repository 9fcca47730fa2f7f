package rooms

// ClaimLease lets a test act as another instance.
var ClaimLease = claimLease
